import Card from './Card';
import ListRow from './ListRow';

/** Explanations for an adult. `sections` are `[{icon, title, text}]`. */
export default function InfoCard({ sections }) {
  return (
    <Card isList>
      {sections.map(({ icon, title, text }) => (
        <ListRow key={title} icon={icon} title={title} description={text} />
      ))}
    </Card>
  );
}
