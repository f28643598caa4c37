import AppText from '../AppText';
import { DownloadIllustration, MenuIllustration, OptionsIllustration } from './GuideIllustrations';

function Term({ children }) {
  return <AppText variant="emphasis">{children}</AppText>;
}

/** The step that shows the choices on Instagram's export form. */
export const OPTIONS_STEP_INDEX = 1;

export const GUIDE_STEPS = [
  {
    Illustration: MenuIllustration,
    title: 'Open the export settings',
    instructions: (
      <>
        From the menu on your Instagram profile, open <Term>Accounts Center</Term> (or{' '}
        <Term>Meta Account</Term>) and follow the path above. Then choose{' '}
        <Term>Export to device</Term>.
      </>
    ),
    linkLabel: 'Go straight to the export page',
  },
  {
    Illustration: OptionsIllustration,
    title: 'Choose these three options',
    instructions: (
      <>
        Select only <Term>Followers and following</Term>, and change the format to <Term>JSON</Term>
        . Set the date range to <Term>All time</Term>, or your older followers will look like they
        don’t follow you back. Then tap <Term>Start export</Term>.
      </>
    ),
  },
  {
    Illustration: DownloadIllustration,
    title: 'Download the ZIP',
    instructions: (
      <>
        Instagram needs a few minutes to a few hours. On the same page, tap <Term>Download</Term>{' '}
        under <Term>Available downloads</Term>. Instagram asks for your password there; Bothways
        never does. Don’t unzip the file.
      </>
    ),
    linkLabel: 'Check your downloads',
  },
];
