export type AudioServices = object
