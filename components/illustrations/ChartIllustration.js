import { Rect } from 'react-native-svg';
import Artwork, { Highlight, Solid } from './Artwork';

export default function ChartIllustration({ size }) {
  return (
    <Artwork size={size} materialNames={['cyan', 'violet', 'gold']}>
      {({ cyan, violet, gold }) => (
        <>
          <Solid shape={Rect} material={violet} x={11} y={48} width={21} height={34} rx={7} />
          <Solid shape={Rect} material={gold} x={37.5} y={32} width={21} height={50} rx={7} />
          <Solid shape={Rect} material={cyan} x={64} y={11} width={21} height={71} rx={7} />
          <Highlight d="M69.5 19v16M43 40v10M16.5 56v5" />
        </>
      )}
    </Artwork>
  );
}
