import Artwork, { Highlight, Solid } from './Artwork';

export default function MutualIllustration({ size }) {
  return (
    <Artwork size={size} materialNames={['cyan', 'violet']}>
      {({ cyan, violet }) => (
        <>
          <Solid material={violet} rounding={7} d="M80 58H38V48L15 64l23 16V70h42Z" />
          <Solid material={cyan} rounding={7} d="M16 22h42V12l23 16-23 16V34H16Z" />
          <Highlight d="M20 24h22M44 60h16" />
        </>
      )}
    </Artwork>
  );
}
