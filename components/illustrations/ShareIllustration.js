import { Path } from 'react-native-svg';
import Artwork, { Highlight, Solid } from './Artwork';

export default function ShareIllustration({ size }) {
  return (
    <Artwork size={size} materialNames={['paper', 'cyan']}>
      {({ paper, cyan }) => (
        <>
          <Solid material={cyan} rounding={6} d="M84 12 62 80 44 56 11 42Z" />
          <Path
            d="M84 12 44 56l-3 19 12-8Z"
            fill={paper.fill}
            stroke="#FFFFFF"
            strokeWidth={2}
            strokeLinejoin="round"
          />
          <Highlight d="M22 41l26-11" />
        </>
      )}
    </Artwork>
  );
}
