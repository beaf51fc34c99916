import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import AdultScreen from '../../../components/adult/AdultScreen';
import Button from '../../../components/adult/Button';
import Card from '../../../components/adult/Card';
import DigitPad from '../../../components/adult/DigitPad';
import EmptyState from '../../../components/adult/EmptyState';
import Text from '../../../components/Text';
import { useAndroidBack } from '../../../hooks/useAndroidBack';
import { ROUTES } from '../../../navigation/routeNames';
import { selectAccount } from '../../../state/account';
import ProblemView from './components/ProblemView';
import { useGateProblem } from './hooks/useGateProblem';

const MAX_ANSWER_LENGTH = 2;
/** The gate is never scanned, so a child who opened it by accident may be unable to leave it. */
const IDLE_TIMEOUT_MS = 60_000;

/** With `isRelock` it covers an adult screen, to which a correct answer returns. */
export default function AdultGateScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { profile } = useSelector(selectAccount);
  const { problem, hasFailed, cooldownSeconds, checkAnswer } = useGateProblem();
  const [answer, setAnswer] = useState('');
  const isRelock = route.params?.isRelock ?? false;

  const returnToChild = useCallback(() => {
    if (isRelock) {
      navigation.reset({ routes: [{ name: ROUTES.today }] });
    } else {
      navigation.goBack();
    }
  }, [navigation, isRelock]);
  useAndroidBack(returnToChild);

  // A new `answer` or `problem` restarts the timeout. A relock keeps the adult's unsaved work.
  useEffect(() => {
    if (isRelock) {
      return undefined;
    }
    const timeoutId = setTimeout(returnToChild, IDLE_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [isRelock, returnToChild, answer, problem]);

  function submitAnswer() {
    setAnswer('');
    if (!checkAnswer(Number(answer))) {
      return;
    }
    if (isRelock) {
      navigation.goBack();
    } else if (profile.role === 'teacher') {
      navigation.replace(ROUTES.teacherHome);
    } else {
      navigation.replace(ROUTES.guardianSettings, { studentId: profile.id });
    }
  }

  return (
    <AdultScreen title={t('gate.title')} onBack={returnToChild}>
      <Card style={styles.column}>
        {cooldownSeconds > 0 ? (
          <EmptyState
            pictureId="hourglass"
            title={t('gate.cooldownTitle', { count: cooldownSeconds })}
            message={t('gate.cooldownMessage')}
          />
        ) : (
          <>
            <Text
              role={hasFailed ? 'alert' : undefined}
              variant="bodyStrong"
              size={15}
              maxScale={1.4}
              color={hasFailed ? 'error' : 'textSecondary'}
              align="center"
            >
              {t(hasFailed ? 'gate.wrongAnswer' : 'gate.instruction')}
            </Text>
            <ProblemView problem={problem} answer={answer} />
            <DigitPad maxLength={MAX_ANSWER_LENGTH} onChange={setAnswer} />
            <Button
              label={t('common.confirm')}
              disabled={answer === ''}
              onPress={submitAnswer}
            />
          </>
        )}
      </Card>
      <Button
        variant="outline"
        icon="home"
        label={t('gate.backToChild')}
        onPress={returnToChild}
        style={styles.column}
      />
    </AdultScreen>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: 428, alignSelf: 'center' },
});
