import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { View } from 'react-native';

import { useT } from '../i18n/useT';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  /** The cause, in words. */
  message?: string;
  /** The server could not be reached. */
  offline?: boolean;
  onRetry?: () => void;
}

export function ErrorState({ message, offline, onRetry }: ErrorStateProps) {
  const t = useT();
  return (
    <View role="alert" style={{ flexGrow: 1 }}>
      <EmptyState
        icon={offline ? CloudOff : CircleAlert}
        title={t(offline ? 'ui.offlineTitle' : 'ui.errorTitle')}
        message={message}
        action={onRetry && { label: t('ui.tryAgain'), onPress: onRetry }}
      />
    </View>
  );
}
