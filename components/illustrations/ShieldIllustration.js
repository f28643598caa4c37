import { Rect } from 'react-native-svg';
import Artwork, { Highlight, Solid, Stroke } from './Artwork';

export default function ShieldIllustration({ size }) {
  return (
    <Artwork size={size} materialNames={['paper', 'cyan']}>
      {({ paper, cyan }) => (
        <>
          <Solid
            material={cyan}
            rounding={6}
            d="M48 10l30 10v24c0 18-12 30-30 37-18-7-30-19-30-37V20Z"
          />
          <Stroke d="M40 41v-6a8 8 0 0 1 16 0v6" color="#04282C" width={4.5} />
          <Rect x={34} y={40} width={28} height={22} rx={6} fill={paper.fill} />
          <Stroke d="M48 48v6" color="#04282C" width={4.5} />
          <Highlight d="M23 26v16" />
        </>
      )}
    </Artwork>
  );
}
