import { useTranslation } from 'react-i18next';
import Card from '../../../../components/adult/Card';
import OptionGroup from '../../../../components/adult/OptionGroup';
import { SETTING_OPTIONS } from '../../../../domain/settings';
import { useServices } from '../../../../hooks/useServices';

/** A change is spoken at once, so the adult hears its effect. */
export default function SpeechSection({ settings, onChange }) {
  const { t } = useTranslation();
  const { speech } = useServices();

  function changeAndSpeak(patch) {
    const { speechRate, register } = { ...settings, ...patch };
    speech.speak(t(`guardian.speech.samples.${register}`), {
      rate: speechRate,
    });
    onChange(patch);
  }

  return (
    <Card title={t('guardian.speech.title')}>
      {['speechRate', 'register'].map(name => (
        <OptionGroup
          key={name}
          label={t(`guardian.speech.${name}`)}
          options={SETTING_OPTIONS[name].map(value => ({
            value,
            label: t(`guardian.speech.options.${value}`),
          }))}
          value={settings[name]}
          onChange={value => changeAndSpeak({ [name]: value })}
        />
      ))}
    </Card>
  );
}
