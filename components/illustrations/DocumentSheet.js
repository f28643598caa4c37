import { Path } from 'react-native-svg';
import { Solid } from './Artwork';

/** The page with a folded corner that the file illustrations share. */
export default function DocumentSheet({ material }) {
  return (
    <>
      <Solid
        material={material}
        d="M28 8h28l20 20v44a10 10 0 0 1-10 10H28a10 10 0 0 1-10-10V18A10 10 0 0 1 28 8Z"
      />
      <Path d="M56 8l20 20H62a6 6 0 0 1-6-6Z" fill="#B9C5D6" />
    </>
  );
}
