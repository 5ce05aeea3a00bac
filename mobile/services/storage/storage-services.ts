export type StorageServices = object
