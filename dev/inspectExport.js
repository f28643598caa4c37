import path from 'node:path';

import { inspectExports } from './node/inspectExports';

async function main(filePaths) {
  if (filePaths.length === 0) {
    console.error('Usage: npm run -s inspect-export -- <zip> [<zip> ...]');
    process.exitCode = 2;
    return;
  }
  const pickedFiles = filePaths.map((filePath) => ({
    name: path.basename(filePath),
    // npm runs scripts from the project root, and INIT_CWD is where the command was typed.
    path: path.resolve(process.env.INIT_CWD ?? '', filePath),
  }));
  console.log(JSON.stringify(await inspectExports(pickedFiles), null, 2));
}

main(process.argv.slice(2));
