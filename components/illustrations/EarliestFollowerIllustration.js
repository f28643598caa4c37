import Artwork, { Highlight, Solid, Stroke } from './Artwork';

export default function EarliestFollowerIllustration({ size }) {
  return (
    <Artwork size={size} materialNames={['gold']}>
      {({ gold }) => (
        <>
          <Solid
            material={gold}
            rounding={8}
            d="M48 11l11 21 23 4-16 17 3 24-21-11-21 11 3-24-16-17 23-4Z"
          />
          <Stroke d="M43 41l7-5v23" color="#7A4B00" width={5.5} />
          <Highlight d="M21 38l15-3" />
        </>
      )}
    </Artwork>
  );
}
