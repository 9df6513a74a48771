import type {ReactElement} from 'react';

import NavigationBar from '@/components/common/NavigationBar';
import PageTitle from '@/components/common/PageTitle';
import Screen from '@/components/common/Screen';
import ScrollPage from '@/components/common/ScrollPage';
import DeleteAccountCard from '@/components/profile/DeleteAccountCard';
import ExportCard from '@/components/profile/ExportCard';

export default function DataRoute(): ReactElement {
  return (
    <Screen>
      <NavigationBar />
      <ScrollPage>
        <PageTitle title="Your data" description="Your dreams belong to you." />
        <ExportCard />
        <DeleteAccountCard />
      </ScrollPage>
    </Screen>
  );
}
