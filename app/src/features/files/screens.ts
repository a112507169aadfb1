export { ExportScreen } from './export/ExportScreen';
export { ImportScreen } from './import/ImportScreen';
