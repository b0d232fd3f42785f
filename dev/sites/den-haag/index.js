import { Router } from 'express';

export const denHaag = { productOf: (serviceId) => serviceId, routes: () => Router() };
