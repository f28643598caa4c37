import { Circle } from 'react-native-svg';
import Artwork, { Solid, Stroke } from './Artwork';
import DocumentSheet from './DocumentSheet';

export default function HtmlFileIllustration({ size }) {
  return (
    <Artwork size={size} materialNames={['paper', 'gold']}>
      {({ paper, gold }) => (
        <>
          <DocumentSheet material={paper} />
          <Stroke d="M35 37l-8 8 8 8M57 37l8 8-4 4M49 34l-6 22" color="#6C6FE8" width={4.5} />
          <Solid shape={Circle} material={gold} cx={70} cy={68} r={17} />
          <Stroke d="M70 59v10M70 76.5v.5" color="#7A4B00" width={5} />
        </>
      )}
    </Artwork>
  );
}
