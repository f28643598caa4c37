import { Circle } from 'react-native-svg';
import Artwork, { Highlight, Solid } from './Artwork';

export default function PeopleIllustration({ size }) {
  return (
    <Artwork size={size} materialNames={['cyan', 'violet']}>
      {({ cyan, violet }) => (
        <>
          <Solid shape={Circle} material={violet} cx={65} cy={29} r={13} />
          <Solid
            material={violet}
            d="M44 70c0-14 9-22 21-22s22 8 22 22a6 6 0 0 1-6 6H50a6 6 0 0 1-6-6Z"
          />
          <Solid shape={Circle} material={cyan} cx={36} cy={27} r={16} />
          <Solid
            material={cyan}
            d="M9 75c0-16 12-25 27-25s27 9 27 25a7 7 0 0 1-7 7H16a7 7 0 0 1-7-7Z"
          />
          <Highlight d="M26 25a11 11 0 0 1 8-8" />
        </>
      )}
    </Artwork>
  );
}
