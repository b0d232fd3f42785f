import { Router } from 'express';

export const rotterdam = { productOf: (serviceId) => serviceId, routes: () => Router() };
