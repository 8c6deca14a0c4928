export { deleteCloudData } from './deleteCloudData';
export { syncRecords } from './syncRecords';
