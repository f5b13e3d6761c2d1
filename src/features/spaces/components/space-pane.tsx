import type { DetailField } from './space-details-summary';
import type { SpaceDetail } from '@/lib/database/repositories/space-repository';
import type { SpaceSection } from '@/lib/navigation/routes';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScreenFooter } from '@/components/layout/screen-footer';
import { ScreenHeader } from '@/components/layout/screen-header';
import { Button } from '@/components/ui/button';
import { QueryState } from '@/components/ui/query-state';
import { ControlList } from '@/features/controls/components/control-list';
import { AddFixtureBar } from '@/features/fixtures/components/add-fixture-bar';
import { FixtureLineList } from '@/features/fixtures/components/fixture-line-list';
import { SpacePhotoList } from '@/features/photos/components/space-photo-list';
import { useSpaceDetail } from '@/features/spaces/hooks/use-space';
import { DeletedSpaceExit } from './deleted-space-exit';
import { EmptySpace } from './empty-space';
import { NextSpaceButton } from './next-space-button';
import { SkipBanner } from './skip-banner';
import { SpaceDetailsForm } from './space-details-form';
import { SpaceDetailsSummary } from './space-details-summary';
import { SpaceHeader } from './space-header';
import { SpaceTabs } from './space-tabs';

type SpacePaneProps = {
  spaceId: string;
  initialSection?: SpaceSection;
  /** Without it the header has no back button. */
  onBack?: () => void;
  onOpenSpace: (spaceId: string) => void;
  /** Called once the space is gone, whichever device deleted it. */
  onDeleted: () => void;
};

export function SpacePane({ spaceId, onDeleted, ...props }: SpacePaneProps) {
  const { t } = useTranslation('spaces');
  const query = useSpaceDetail(spaceId);

  if (query.data) {
    return <SpaceContent key={spaceId} {...query.data} {...props} />;
  }
  return (
    <View className="flex-1">
      <ScreenHeader title={t('fallbackTitle')} onBack={props.onBack} />
      <QueryState query={query}>{() => <DeletedSpaceExit spaceId={spaceId} onExit={onDeleted} />}</QueryState>
    </View>
  );
}

function SpaceContent({ space, floorName, initialSection = 'fixtures', onBack, onOpenSpace }: SpaceDetail & Omit<SpacePaneProps, 'spaceId' | 'onDeleted'>) {
  const { t } = useTranslation();
  const [tab, setTab] = useState(initialSection === 'details' ? 'fixtures' : initialSection);
  const [openDetails, setOpenDetails] = useState<{ focusedField?: DetailField } | null>(initialSection === 'details' ? {} : null);
  const closeDetails = () => setOpenDetails(null);

  const nextSpaceButton = <NextSpaceButton space={space} onOpenSpace={onOpenSpace} />;
  const listHeader = (
    <View className="gap-3">
      <SkipBanner space={space} />
      <SpaceDetailsSummary space={space} onExpand={focusedField => setOpenDetails({ focusedField })} />
      <SpaceTabs spaceId={space.id} value={tab} onChange={setTab} />
    </View>
  );

  return (
    <View className="flex-1">
      <SpaceHeader space={space} floorName={floorName} onBack={onBack} />
      {openDetails === null
        ? (
            <>
              {tab === 'fixtures' && <FixtureLineList space={space} header={listHeader} emptyState={<EmptySpace space={space} />} />}
              {tab === 'controls' && <ControlList space={space} header={listHeader} />}
              {tab === 'photos' && <SpacePhotoList space={space} header={listHeader} />}
              <AddFixtureBar space={space} secondaryAction={nextSpaceButton} />
            </>
          )
        : (
            <>
              <SpaceDetailsForm space={space} focusedField={openDetails.focusedField} onCollapse={closeDetails} />
              <ScreenFooter className="flex-row">
                <Button icon="check" label={t('done')} onPress={closeDetails} className="flex-1 px-2" />
                {nextSpaceButton}
              </ScreenFooter>
            </>
          )}
    </View>
  );
}
