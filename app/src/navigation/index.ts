export type { Feature } from './feature';
export { type AppNavigation, useAppNavigation, useGoBack } from './hooks';
export type { RouteParams, Routes, TabName, TabRoutes } from './routes';
export { FeaturesContext, Sections } from './Sections';
