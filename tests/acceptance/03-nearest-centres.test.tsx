import { screen } from '@testing-library/react-native';
import { createEmulatorPhone, launchApp, press } from '../support/app';

const VOIRON_TOWN_HALL = { lat: 45.363, lng: 5.59213, accuracyMeters: 10 };

it('lists the nearest centre of each kind first, with its distance', async () => {
  const phone = await createEmulatorPhone();
  phone.location.setPermission('granted');
  phone.location.getPosition = async () => VOIRON_TOWN_HALL;
  await launchApp(phone);

  await press('Emergency');

  const [police, fire, medical] = await screen.findAllByRole('button', {
    name: /^(Commissariat|Gendarmerie|Caserne|Urgences) /,
  });
  expect(police).toHaveTextContent(/Commissariat de Voiron.*160 m/);
  expect(fire).toHaveTextContent(/Caserne de Voiron.*1\.8 km/);
  expect(medical).toHaveTextContent(/Urgences de Voiron.*1\.9 km/);
});
