import { Circle, Path, Rect } from 'react-native-svg';
import Artwork, { Highlight, Solid, Stroke } from './Artwork';

export default function CalendarIllustration({ size }) {
  return (
    <Artwork size={size} materialNames={['paper', 'violet', 'gold']}>
      {({ paper, violet, gold }) => (
        <>
          <Solid shape={Rect} material={paper} x={12} y={15} width={70} height={66} rx={12} />
          <Path d="M24 15h46a12 12 0 0 1 12 12v9H12v-9a12 12 0 0 1 12-12Z" fill={violet.fill} />
          <Stroke d="M31 9v12M63 9v12" color="#4547B8" width={6} />
          <Stroke d="M26 49h4M43 49h4M60 49h4M26 65h4M43 65h4" color="#8794AA" width={7} />
          <Solid shape={Circle} material={gold} cx={72} cy={68} r={16} />
          <Stroke
            d="M67 63.5a5 5 0 1 1 7.5 4.3c-1.8 1-2.5 1.7-2.5 3M72 77v.3"
            color="#7A4B00"
            width={4}
          />
          <Highlight d="M40 23h14" />
        </>
      )}
    </Artwork>
  );
}
