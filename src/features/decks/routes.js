import { DeckImportScreen } from './DeckImportScreen';

export const DECK_ROUTES = [{ name: 'DeckImport', component: DeckImportScreen }];
