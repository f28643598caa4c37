import { Path, Rect } from 'react-native-svg';
import Artwork, { Highlight, Solid } from './Artwork';

export default function HourglassIllustration({ size }) {
  return (
    <Artwork size={size} materialNames={['paper', 'violet', 'gold']}>
      {({ paper, violet, gold }) => (
        <>
          <Solid
            material={paper}
            d="M27 16h42v8c0 11-8 17-15 22 7 5 15 11 15 22v8H27v-8c0-11 8-17 15-22-7-5-15-11-15-22Z"
          />
          <Path
            d="M36 29h24c-2 6-7 10-12 13-5-3-10-7-12-13ZM33 73c1-8 8-12 15-16 7 4 14 8 15 16Z"
            fill={gold.fill}
          />
          <Solid shape={Rect} material={violet} x={19} y={7} width={58} height={10} rx={5} />
          <Solid shape={Rect} material={violet} x={19} y={72} width={58} height={10} rx={5} />
          <Highlight d="M26 11h14" />
        </>
      )}
    </Artwork>
  );
}
