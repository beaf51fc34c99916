import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';
import Button from '../../../components/adult/Button';
import Card from '../../../components/adult/Card';
import DigitPad from '../../../components/adult/DigitPad';
import ScreenFrame from '../../../components/ScreenFrame';
import Text from '../../../components/Text';
import { LEARNING_CODE_LENGTH } from '../../../config/limits';
import { ROUTES } from '../../../navigation/routeNames';
import { signInWithCode } from '../../../state/account';
import { PAGE_MARGIN } from '../../../theme';
import BrandHeader, { CARD_OVERLAP } from './components/BrandHeader';
import CodeCells from './components/CodeCells';
import { describeSignInError } from './describeSignInError';

const COMPACT_HEIGHT = 780;

export default function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const isCompact = useWindowDimensions().height - insets.top < COMPACT_HEIGHT;
  const [code, setCode] = useState('');
  const [error, setError] = useState(null);
  const [isSubmitting, setSubmitting] = useState(false);

  function changeCode(updateCode) {
    setError(null);
    setCode(updateCode);
  }

  async function submitCode() {
    setError(null);
    setSubmitting(true);
    try {
      await dispatch(signInWithCode(code));
      navigation.reset({ routes: [{ name: ROUTES.today }] });
    } catch (signInError) {
      setError(signInError);
      setSubmitting(false);
    }
  }

  return (
    <ScreenFrame hasDarkHeader>
      <ScrollView
        bounces={false}
        contentContainerStyle={{ paddingBottom: insets.bottom + PAGE_MARGIN }}
      >
        <BrandHeader
          isCompact={isCompact}
          onBack={navigation.canGoBack() ? navigation.goBack : undefined}
        />
        <View style={styles.form}>
          <Card>
            <Text
              role={error ? 'alert' : 'heading'}
              variant="bodyStrong"
              color={error ? 'error' : 'text'}
              align="center"
            >
              {error ? describeSignInError(error, t) : t('signIn.instruction')}
            </Text>
            <CodeCells code={code} hasError={error?.kind === 'notFound'} />
            <DigitPad
              maxLength={LEARNING_CODE_LENGTH}
              onChange={changeCode}
              disabled={isSubmitting}
              keyHeight={isCompact ? 48 : 58}
            />
            <Button
              label={t('signIn.submit')}
              disabled={code.length !== LEARNING_CODE_LENGTH}
              isBusy={isSubmitting}
              onPress={submitCode}
            />
          </Card>
          <Button
            variant="outline"
            icon="business-outline"
            label={t('signIn.centerAccount')}
            disabled={isSubmitting}
            onPress={() => navigation.navigate(ROUTES.centerSignIn)}
            style={styles.centerButton}
          />
        </View>
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  form: {
    width: '100%',
    maxWidth: 460,
    alignSelf: 'center',
    gap: 14,
    marginTop: -CARD_OVERLAP,
    paddingHorizontal: PAGE_MARGIN,
  },
  centerButton: { marginHorizontal: 16 },
});
