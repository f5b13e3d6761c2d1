import type { AreaUnit, HeightUnit, LightUnit } from '@/domain/enums';
import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { DrawerButton } from '@/components/layout/drawer-button';
import { Screen } from '@/components/layout/screen';
import { ScreenHeader } from '@/components/layout/screen-header';
import { ScreenScrollView } from '@/components/layout/screen-scroll-view';
import { Card, RowCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { SectionLabel } from '@/components/ui/section-label';
import { Text } from '@/components/ui/text';
import { AREA_UNITS, HEIGHT_UNITS, LIGHT_UNITS } from '@/domain/enums';
import { SignOutButton } from '@/features/sync/components/sign-out-button';
import { THEMES } from '@/stores/preferences-store';
import { useAccount } from '@/stores/session-store';
import { PreferenceControl } from './components/preference-control';

export function SettingsScreen() {
  const { t } = useTranslation(['settings', 'common']);
  const { email } = useAccount();
  const getUnitLabel = (unit: AreaUnit | HeightUnit | LightUnit) => t(`common:units.${unit}`);

  return (
    <Screen width="form">
      <ScreenHeader title={t('title')} leading={<DrawerButton />} />
      <ScreenScrollView>
        <SectionLabel label={t('appearance')} className="px-1" />
        <Card>
          <PreferenceControl name="theme" label={t('theme')} values={THEMES} getValueLabel={theme => t(`themes.${theme}`)} />
        </Card>

        <SectionLabel label={t('defaultUnits')} className="mt-2 px-1" />
        <Card className="gap-3">
          <PreferenceControl name="areaUnit" label={t('areaUnit')} values={AREA_UNITS} getValueLabel={getUnitLabel} />
          <PreferenceControl name="heightUnit" label={t('heightUnit')} values={HEIGHT_UNITS} getValueLabel={getUnitLabel} />
          <PreferenceControl name="lightUnit" label={t('lightUnit')} values={LIGHT_UNITS} getValueLabel={getUnitLabel} />
          <Text variant="caption">{t('defaultUnitsHint')}</Text>
        </Card>

        <SectionLabel label={t('account')} className="mt-2 px-1" />
        <RowCard>
          <ListRow icon="account-outline" title={email} subtitle={t('signedIn')} />
          <ListRow icon="information-outline" title={t('version')} subtitle={Constants.expoConfig?.version} />
        </RowCard>
        <SignOutButton />
      </ScreenScrollView>
    </Screen>
  );
}
