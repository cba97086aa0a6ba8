import { useNavigation, useRoute } from '@react-navigation/native';
import { SubTabs } from '../../components/index.js';
import { BoxSection } from './box/BoxSection.js';
import { CheckSection } from './check/CheckSection.js';
import { HistorySection } from './history/HistorySection.js';
import { LoadSection } from './load/LoadSection.js';

const TABS = [
  { key: 'check', label: 'Check' },
  { key: 'box', label: 'Box' },
  { key: 'load', label: 'Load' },
  { key: 'history', label: 'History' },
];
const SECTIONS = {
  check: CheckSection,
  box: BoxSection,
  load: LoadSection,
  history: HistorySection,
};

/** The open section is the route's `section` parameter. */
export function VanSections({ van }) {
  const navigation = useNavigation();
  const { params } = useRoute();

  function renderSection(key) {
    const Section = SECTIONS[key];
    return <Section van={van} />;
  }

  return (
    <SubTabs
      tabs={TABS}
      activeKey={params?.section ?? 'check'}
      onChange={section => navigation.setParams({ section })}
      renderTab={renderSection}
    />
  );
}
