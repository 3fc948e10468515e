import { registerApp } from '@/registerApp';
import { createProductionServices } from '@/services/productionServices';

registerApp(createProductionServices());
