export type CloudServices = object
