import { productionDependencies } from '@/infrastructure/dependencies/production.dependencies';
import { registerApp } from '@/register-app';

registerApp(productionDependencies);
