import { useT } from '../../i18n/useT';
import { useNavigator } from '../../navigation/useNavigator';
import { Screen } from '../../ui/Screen';
import { Tabs } from '../../ui/Tabs';
import { BeFound } from './BeFound';
import { FindPeople } from './FindPeople';

const TABS = ['find', 'share'] as const;

export default function FamilyScreen({ tab }: { tab?: string }) {
  const t = useT();
  const { setParams } = useNavigator();
  const shown = TABS.find((name) => name === tab) ?? 'find';
  return (
    <Screen title={t('family.title')}>
      <Tabs
        label={t('family.show')}
        value={shown}
        onChange={(name) => setParams({ tab: name })}
        options={TABS.map((value) => ({ value, label: t(`family.tab.${value}`) }))}
      />
      {shown === 'find' ? <FindPeople /> : <BeFound />}
    </Screen>
  );
}
