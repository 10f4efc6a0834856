// A phone has all its code on board. The web twin fetches the same screen later.
export { FavouritesScreen as FavouritesTab } from './FavouritesScreen';
