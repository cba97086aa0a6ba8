import {
  CataloguePicture,
  LoadVanPicture,
  ReordersPicture,
  RequestsPicture,
  SpotCountPicture,
  StockTakePicture,
  ToolsPicture,
  UsePartPicture,
  VanCheckPicture,
} from '../../assets/tiles/index.js';
import { Grid, Tile } from '../../components/index.js';
import { useCurrentUser, useCurrentVan } from '../../store/index.js';
import { toManageSection, toTab, useOpenDestination } from './destinations.js';

const FIND_PART_TILE = {
  label: 'Find a part',
  picture: CataloguePicture,
  destination: { name: 'Catalogue' },
};

const TILES_BY_ROLE = {
  engineer: [
    {
      label: 'Check van',
      picture: VanCheckPicture,
      destination: toTab('Van', { section: 'check' }),
    },
    {
      label: 'Use a part',
      picture: UsePartPicture,
      destination: toTab('Van', { section: 'box' }),
    },
    {
      label: 'Load van',
      picture: LoadVanPicture,
      destination: toTab('Van', { section: 'load' }),
    },
  ],
  stores: [
    {
      label: 'Stock take',
      picture: StockTakePicture,
      destination: toTab('Counts', { start: 'full' }),
    },
    {
      label: 'Spot count',
      picture: SpotCountPicture,
      destination: toTab('Counts', { start: 'spot' }),
    },
    FIND_PART_TILE,
  ],
  manager: [
    {
      label: 'Reorder list',
      picture: ReordersPicture,
      destination: toManageSection('reorders'),
    },
    {
      label: 'Parts by job',
      picture: UsePartPicture,
      destination: toManageSection('jobs'),
    },
    {
      label: 'Fleet',
      picture: VanCheckPicture,
      destination: toManageSection('fleet'),
    },
  ],
};

const TILES_WITHOUT_VAN = [
  {
    label: 'Book a tool',
    picture: ToolsPicture,
    destination: toTab('Tools', { section: 'available' }),
  },
  {
    label: 'New request',
    picture: RequestsPicture,
    destination: { name: 'RequestForm' },
  },
  FIND_PART_TILE,
];

export function HomeTiles() {
  const { role } = useCurrentUser();
  const van = useCurrentVan();
  const openDestination = useOpenDestination();
  const tiles =
    role === 'engineer' && !van ? TILES_WITHOUT_VAN : TILES_BY_ROLE[role];
  return (
    <Grid columns={tiles.length}>
      {tiles.map(({ label, picture, destination }) => (
        <Tile
          key={label}
          label={label}
          picture={picture}
          onPress={() => openDestination(destination)}
        />
      ))}
    </Grid>
  );
}
