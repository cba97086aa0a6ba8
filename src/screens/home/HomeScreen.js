import { ScrollView, StyleSheet, View } from 'react-native';
import { Screen, useRefreshControl } from '../../components/index.js';
import { useCurrentUser, useRefresh } from '../../store/index.js';
import { colors, contentColumn, spacing } from '../../theme/tokens.js';
import { AreaLinks } from '../more/AreaLinks.js';
import { HomeChart } from './HomeChart.js';
import { CompanyBar, Greeting, TILE_OVERLAP } from './HomeHeader.js';
import { HomeTiles } from './HomeTiles.js';
import { NewCompanyNotice } from './NewCompanyNotice.js';
import { OpenTakeCards } from './OpenTakeCards.js';
import { StatusCards } from './StatusCards.js';
import { TestsDueCard } from './TestsDueCard.js';
import { WaitingCard } from './WaitingCard.js';

export function HomeScreen() {
  const { role } = useCurrentUser();
  const { refresh } = useRefresh();
  const refreshControl = useRefreshControl(refresh, colors.textOnDark);
  return (
    <Screen header={<CompanyBar />} scroll={false}>
      <View style={styles.overscrollBackground} />
      <ScrollView
        refreshControl={refreshControl}
        contentContainerStyle={styles.page}
      >
        <Greeting />
        <View style={styles.cards}>
          <HomeTiles />
          <NewCompanyNotice />
          {role === 'manager' && <WaitingCard />}
          <StatusCards />
          {role === 'stores' ? <OpenTakeCards /> : <TestsDueCard />}
          <HomeChart />
          <AreaLinks />
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Keeps the header in one piece while iOS bounces the content down.
  overscrollBackground: {
    position: 'absolute',
    width: '100%',
    height: '50%',
    backgroundColor: colors.navy,
  },
  page: { flexGrow: 1, backgroundColor: colors.page },
  cards: {
    ...contentColumn,
    gap: spacing.md,
    marginTop: -TILE_OVERLAP,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
});
