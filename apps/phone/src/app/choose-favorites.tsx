export { ChooseFavoritesScreen as default } from '../features/favorites/choose-favorites-screen';
