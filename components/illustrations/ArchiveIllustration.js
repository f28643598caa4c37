import { Circle, Rect } from 'react-native-svg';
import Artwork, { Solid, Stroke } from './Artwork';
import DocumentSheet from './DocumentSheet';

export default function ArchiveIllustration({ size }) {
  return (
    <Artwork size={size} materialNames={['paper', 'cyan', 'gold']}>
      {({ paper, cyan, gold }) => (
        <>
          <DocumentSheet material={paper} />
          <Stroke d="M33 14h6M39 21h6M33 28h6M39 35h6" color="#5B6884" width={4.5} />
          <Rect x={32} y={42} width={14} height={20} rx={6} fill={gold.fill} />
          <Rect x={36.5} y={52} width={5} height={6} rx={2.5} fill={gold.depth} />
          <Solid shape={Circle} material={cyan} cx={70} cy={68} r={17} />
          <Stroke d="M70 60v15m-7-6 7 7 7-7" color="#04282C" width={4.5} />
        </>
      )}
    </Artwork>
  );
}
