export { MyGamesScreen as default } from '@/features/games/my-games-screen';
