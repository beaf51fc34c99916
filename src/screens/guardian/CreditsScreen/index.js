import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AdultScreen from '../../../components/adult/AdultScreen';
import Card from '../../../components/adult/Card';
import ListRow from '../../../components/adult/ListRow';
import OptionGroup from '../../../components/adult/OptionGroup';
import Text from '../../../components/Text';
import { CREDIT_SECTIONS, LICENSE_NOTICES } from '../../../content/credits';

const NOTICES_ID = 'notices';

function describeCredit({ author, license, url }) {
  return [`${author} · ${license}`, url].filter(Boolean).join('\n');
}

export default function CreditsScreen() {
  const { t } = useTranslation();
  const [sectionId, setSectionId] = useState(CREDIT_SECTIONS[0].id);
  const section = CREDIT_SECTIONS.find(({ id }) => id === sectionId);
  const options = [
    ...CREDIT_SECTIONS.map(({ id, title }) => ({ value: id, label: title })),
    { value: NOTICES_ID, label: t('device.credits.notices') },
  ];
  return (
    <AdultScreen title={t('device.credits.title')}>
      <OptionGroup
        options={options}
        value={sectionId}
        onChange={setSectionId}
        minOptionWidth={74}
      />
      {section ? (
        <Card isList>
          {section.entries.map(entry => (
            <ListRow
              key={entry.id}
              title={entry.name}
              description={describeCredit(entry)}
            />
          ))}
        </Card>
      ) : (
        LICENSE_NOTICES.map(({ id, title, text }) => (
          <Card key={id} title={title}>
            <Text variant="caption">{text}</Text>
          </Card>
        ))
      )}
    </AdultScreen>
  );
}
