import { ScrollView, View } from 'react-native';

import { useConnection } from '../../data/useConnection';
import { useSession } from '../../data/useSession';
import { useT } from '../../i18n/useT';
import { useNavigator } from '../../navigation/useNavigator';
import { CAN_CHOOSE_SERVER } from '../../platform/defaultServer';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Row, Stack } from '../../ui/Stack';
import { Heading, Text } from '../../ui/Text';
import { space, themedStyles } from '../../ui/theme';
import { useIsWide } from '../../ui/useIsWide';
import { LanguageButton } from '../languages';
import { MapPreview } from '../map';
import { DemoRoles } from './DemoRoles';
import { SignInButtons } from './SignInButtons';

export default function WelcomeScreen() {
  const t = useT();
  const styles = useStyles();
  const isWide = useIsWide();
  const preview = (
    <View style={styles.preview}>
      <MapPreview />
    </View>
  );
  const notice = <Notice tone="warning" banner={!isWide} message={t('notice.notMonitored')} />;
  return (
    <View style={[styles.screen, isWide && styles.sideBySide]}>
      {!isWide && notice}
      <ScrollView style={isWide && styles.column} contentContainerStyle={styles.content}>
        {!isWide && preview}
        <Stack padded gap={isWide ? 'xl' : 'lg'} style={isWide && styles.roomy}>
          <Stack gap="xs">
            <Row wrap style={styles.name}>
              <Heading level={1} variant="display">
                {t('app.name')}
              </Heading>
              <LanguageButton />
            </Row>
            <Text muted>{t('welcome.about')}</Text>
          </Stack>
          {isWide && notice}
          <DemoRoles />
          <WaysIn />
        </Stack>
      </ScrollView>
      {isWide && preview}
    </View>
  );
}

function WaysIn() {
  const t = useT();
  const { open, enter } = useNavigator();
  const { server } = useSession();
  const { online } = useConnection();
  return (
    <Stack gap="sm">
      {!online && (
        <Button
          label={t('accounts.askWithoutAccount')}
          variant="danger"
          onPress={() => open('NewRequest')}
        />
      )}
      <SignInButtons />
      <Button label={t('welcome.viewer')} variant="link" onPress={enter} />
      {CAN_CHOOSE_SERVER && (
        <Button
          label={t('welcome.server', { server })}
          variant="link"
          onPress={() => open('ChooseServer')}
        />
      )}
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  sideBySide: { flexDirection: 'row' },
  column: { flexGrow: 0, width: 460, borderEndWidth: 1, borderColor: colors.divider },
  content: { flexGrow: 1, justifyContent: 'center' },
  name: { justifyContent: 'space-between' },
  roomy: { padding: space.xxl + space.sm },
  preview: { flex: 1, minHeight: 160, backgroundColor: colors.surface },
}));
