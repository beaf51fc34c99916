import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import AdultScreen from '../../../components/adult/AdultScreen';
import CenterWebView, {
  CenterFailure,
  CenterProgress,
} from '../../../components/adult/CenterWebView';
import { useServices } from '../../../hooks/useServices';
import { ROUTES } from '../../../navigation/routeNames';
import { signInWithToken } from '../../../state/account';

/** An error without a `kind` comes from the device's storage, not from the server. */
function getMessageKey({ kind }) {
  if (!kind) return 'signIn.errors.storage';
  return kind === 'unauthorized'
    ? 'center.expiredMessage'
    : 'center.offlineMessage';
}

export default function CenterSignInScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { config } = useServices();
  const [token, setToken] = useState(null);
  const [error, setError] = useState(null);

  async function completeSignIn(receivedToken) {
    setToken(receivedToken);
    setError(null);
    try {
      await dispatch(signInWithToken(receivedToken));
      navigation.reset({
        routes: [{ name: ROUTES.today }, { name: ROUTES.teacherHome }],
      });
    } catch (signInError) {
      setError(signInError);
    }
  }

  /** A refused token needs the password again. After any other failure it is still valid. */
  function retrySignIn() {
    if (error.kind === 'unauthorized') {
      setToken(null);
      setError(null);
    } else {
      completeSignIn(token);
    }
  }

  function renderContent() {
    if (error) {
      return (
        <CenterFailure
          title={t('center.signInFailedTitle')}
          message={t(getMessageKey(error))}
          onRetry={retrySignIn}
        />
      );
    }
    if (token) return <CenterProgress label={t('center.signingIn')} />;
    return (
      <CenterWebView
        redirectUrl={config.authRedirectUrl}
        onToken={completeSignIn}
      />
    );
  }

  return (
    <AdultScreen title={t('center.signInTitle')} isScrollable={false}>
      {renderContent()}
    </AdultScreen>
  );
}
