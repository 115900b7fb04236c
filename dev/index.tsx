import { App } from '../src/App';
import { createAppServices } from '../src/services/createAppServices';
import demoCompany from './demo-company.json';
import demoLogins from './demo-logins.json';
import { startPreview } from './preview/startPreview';

startPreview({ ...demoCompany, logins: demoLogins }, deviceServices => {
  const services = createAppServices(deviceServices);
  return {
    element: <App services={services} />,
    async signIn(credentials) {
      await services.auth.signOut();
      await services.auth.signIn(credentials);
    },
  };
});
