import { Circle, Rect } from 'react-native-svg';
import Artwork, { Highlight, Solid, Stroke } from './Artwork';

export default function StorageIllustration({ size }) {
  return (
    <Artwork size={size} materialNames={['cyan', 'violet', 'coral']}>
      {({ cyan, violet, coral }) => (
        <>
          <Solid shape={Rect} material={violet} x={12} y={60} width={68} height={21} rx={8} />
          <Solid shape={Rect} material={violet} x={12} y={34} width={68} height={21} rx={8} />
          <Solid shape={Rect} material={cyan} x={12} y={8} width={68} height={21} rx={8} />
          <Highlight d="M22 17h20M22 43h12M22 69h12" />
          <Solid shape={Circle} material={coral} cx={72} cy={68} r={16} />
          <Stroke d="M72 60v9M72 76v.5" color="#FFFFFF" width={5} />
        </>
      )}
    </Artwork>
  );
}
