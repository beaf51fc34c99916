import Picture from './Picture';

export default function Mascot({ size, style }) {
  return <Picture pictureId="mascot" size={size} style={style} />;
}
