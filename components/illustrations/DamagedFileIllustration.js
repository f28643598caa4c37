import { Circle } from 'react-native-svg';
import Artwork, { Solid, Stroke } from './Artwork';
import DocumentSheet from './DocumentSheet';

export default function DamagedFileIllustration({ size }) {
  return (
    <Artwork size={size} materialNames={['paper', 'coral']}>
      {({ paper, coral }) => (
        <>
          <DocumentSheet material={paper} />
          <Stroke d="M19 46l10-7 9 9 9-9 9 9 9-8 10 6" color="#8794AA" width={3.5} />
          <Stroke d="M29 22h16M29 64h14" color="#B9C5D6" width={4.5} />
          <Solid shape={Circle} material={coral} cx={70} cy={68} r={17} />
          <Stroke d="M70 59v10M70 76.5v.5" color="#FFFFFF" width={5} />
        </>
      )}
    </Artwork>
  );
}
