import { findFormDefinition } from '@parvis/content/forms/catalogue';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView } from 'react-native';
import { formStrings } from '../../../src/constants/i18n/forms';
import { listStepIds } from '../../../src/domain/forms/drafts';
import { launchApp, press, restartApp, typeText } from '../../support/app';
import { readPdfText } from '../../support/forms/pdf';
import {
  createFormPhone,
  createPdfRoute,
  readExportedPdf,
  storeDraft,
} from '../../support/forms/phone';

const PROCEDURE_PATH = 'procedures/vehicle-sale';
const NEW_FORM_PATH = 'forms/15776';
const DRAFT_PATH = 'forms/15776?draftId=draft';
const FORM_ROUTE = 'GET /forms/15776';
const PLATE_LABEL = 'Immatriculation';
const DATE_LABEL = 'Date de première immatriculation';
const VIN_LABEL = 'Numéro d’identification (VIN)';

let phone;

beforeEach(async () => {
  phone = await createFormPhone();
});

async function blurField(label) {
  await act(async () => void fireEvent(screen.getByLabelText(label), 'blur'));
}

async function fillVehicleStep() {
  await typeText(PLATE_LABEL, 'ab123cd');
  await typeText(DATE_LABEL, '1/2/2016');
  await typeText(VIN_LABEL, 'VF1RFB00X57123456');
}

async function openDraft(draft?) {
  await storeDraft(phone, draft);
  await launchApp(phone, DRAFT_PATH);
}

async function downloadBlankForm() {
  await launchApp(phone, PROCEDURE_PATH);
  await screen.findByText('Cerfa 15776*02 · downloaded');
}

describe('a step', () => {
  beforeEach(() => launchApp(phone, NEW_FORM_PATH));

  test('shows a plate as it will be printed once its field is left', async () => {
    await typeText(PLATE_LABEL, 'ab123cd');

    await blurField(PLATE_LABEL);

    expect(screen.getByLabelText(PLATE_LABEL)).toHaveDisplayValue('AB-123-CD');
  });

  test('does not continue past a date that does not exist', async () => {
    await fillVehicleStep();
    await typeText(DATE_LABEL, '31/02/2016');

    await press('Continue');

    expect(await screen.findByText('This date does not exist.')).toBeOnTheScreen();
  });

  test('clears an error as soon as it is corrected', async () => {
    await press('Continue');
    await screen.findAllByText('Fill in this field.');

    await fillVehicleStep();

    await waitFor(() => expect(screen.queryByText('Fill in this field.')).toBeNull());
  });

  test('names a character that cannot be printed', async () => {
    await typeText(PLATE_LABEL, 'Ж');

    await blurField(PLATE_LABEL);

    expect(await screen.findByText(/“Ж” cannot be printed/)).toBeOnTheScreen();
  });

  test('swaps a field when the answer that it depends on changes', async () => {
    await press(/Véhicule ancien/, 'checkbox');

    expect(screen.getByLabelText('Numéro de série')).toBeOnTheScreen();
    expect(screen.queryByLabelText(VIN_LABEL)).toBeNull();
  });

  test('goes back to the previous step with its values', async () => {
    await fillVehicleStep();
    await press('Continue');
    await screen.findByText('Son modèle');

    await press('Back');

    expect(await screen.findByLabelText(VIN_LABEL)).toHaveDisplayValue('VF1RFB00X57123456');
  });

  test('scrolls to the focused field when the keyboard opens', async () => {
    const input = await screen.findByLabelText(VIN_LABEL);
    fireEvent(input, 'layout', { nativeEvent: { layout: { y: 408 } } });
    fireEvent(input, 'focus');

    await act(async () => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: {} }));

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 400, animated: true });
    await act(async () => DeviceEventEmitter.emit('keyboardDidHide', {}));
  });

  test('re-renders no other field on a keystroke', async () => {
    await typeText(PLATE_LABEL, 'a');
    await screen.findByText('Draft saved');
    const previousProps = screen.getByLabelText(VIN_LABEL).props;

    await typeText(PLATE_LABEL, 'ab');

    expect(screen.getByLabelText(VIN_LABEL).props).toBe(previousProps);
  });

  test('previews the form as filled so far', async () => {
    await typeText(PLATE_LABEL, 'ab123cd');

    await press('Preview');

    const text = readPdfText(await readExportedPdf(phone.openPdf));
    expect(text.replaceAll(' ', '')).toContain('AB-123-CD');
  });
});

describe('drafts', () => {
  test('a half-typed value survives a restart and is listed on the procedure', async () => {
    await launchApp(phone, NEW_FORM_PATH);
    await typeText(PLATE_LABEL, 'ab12');

    await restartApp(phone, PROCEDURE_PATH);
    await press(/^ab12/);

    expect(await screen.findByLabelText(PLATE_LABEL)).toHaveDisplayValue('ab12');
  });

  test('a draft reopens on each step that it reaches', async () => {
    const stepCount = listStepIds(findFormDefinition('15776'), {}).length;
    await openDraft({ stepId: 'vehicle' });

    for (let stepNumber = 2; stepNumber <= stepCount; stepNumber += 1) {
      await press('Continue');
      await screen.findByText(`Step ${stepNumber} of ${stepCount}`);
      await restartApp(phone, DRAFT_PATH);
      expect(await screen.findByText(`Step ${stepNumber} of ${stepCount}`)).toBeOnTheScreen();
    }
  });

  test('a finished draft is still finished after Back', async () => {
    await openDraft();
    await press('Back');
    await restartApp(phone, PROCEDURE_PATH);
    expect(await screen.findByText(formStrings.en.draft.ready)).toBeOnTheScreen();
  });

  test('a draft whose step and field left the definition opens on the first step', async () => {
    await openDraft({ stepId: 'removedSection', fields: { removedField: 'value' } });

    expect(await screen.findByLabelText(PLATE_LABEL)).toHaveDisplayValue('AB-123-CD');
  });

  test('a draft that lacks a field added to the definition is sent to that field', async () => {
    await openDraft({ fields: { mileage: undefined } });

    await press('Complete');

    expect(await screen.findByLabelText('Kilométrage au compteur')).toHaveDisplayValue('');
  });

  test('a form in which nothing was typed leaves no draft', async () => {
    await launchApp(phone, NEW_FORM_PATH);
    await screen.findByLabelText(PLATE_LABEL);

    await restartApp(phone, PROCEDURE_PATH);
    await screen.findByText(/· downloaded/);

    expect(screen.queryByRole('button', { name: /Delete the draft/ })).toBeNull();
  });

  test('the procedure lists a draft on return from the form', async () => {
    await launchApp(phone, PROCEDURE_PATH);
    await press('Fill form');
    await typeText(PLATE_LABEL, 'AB-123-CD');

    await press('Leave the form');

    expect(await screen.findByText('Step 1 of 10')).toBeOnTheScreen();
    expect(await screen.findByText('AB-123-CD')).toBeOnTheScreen();
  });

  test('a deleted draft is gone after a restart', async () => {
    await storeDraft(phone);
    await launchApp(phone, PROCEDURE_PATH);
    await press(/Delete the draft/);
    await press('Delete');
    await screen.findByText('Draft deleted.');

    await restartApp(phone, DRAFT_PATH);

    expect(await screen.findByText('Form not found')).toBeOnTheScreen();
  });

  test('a failed save is shown, and trying again stores what was typed', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    const connection = await phone.sqlDriver.open();
    await connection.executeScript(`CREATE TRIGGER disk_full BEFORE INSERT ON form_drafts
      BEGIN SELECT RAISE(FAIL, 'database or disk is full'); END`);
    await launchApp(phone, NEW_FORM_PATH);
    await typeText(PLATE_LABEL, 'ab12');
    await screen.findByText('Not saved');
    await connection.executeScript('DROP TRIGGER disk_full');

    await press('Try again');

    await screen.findByText('Draft saved');
    const [row] = await connection.execute('SELECT fields FROM form_drafts');
    expect(JSON.parse(row.fields).vehicle_plate).toBe('ab12');
    await connection.close();
    warn.mockRestore();
  });

  test('a new form reuses the name and address of an earlier draft', async () => {
    await storeDraft(phone);
    await launchApp(phone, 'forms/13757');

    await press(/Nguyễn Inès N’Diaye/);

    expect(screen.getByLabelText('Nom de naissance')).toHaveDisplayValue('N’Diaye');
    await press('Continue');
    expect(await screen.findByLabelText('Code postal')).toHaveDisplayValue('38000');
  });
});

describe('the review', () => {
  test('prints the filled form offline, from the copy that the procedure downloaded', async () => {
    await storeDraft(phone);
    await downloadBlankForm();
    await phone.api.stop();
    await restartApp(phone, DRAFT_PATH);
    await screen.findByText('Your form is ready');

    await press('Print');

    const text = readPdfText(await readExportedPdf(phone.sharing.printPdf));
    expect(text).toContain('N’Diaye Ćosić Nguyễn');
  });

  test('shares the filled form without sending any value to the server', async () => {
    await openDraft();
    await screen.findByText('Your form is ready');

    await press('Share');

    await readExportedPdf(phone.sharing.shareFile);
    expect(JSON.stringify(phone.api.listRequests())).not.toMatch(/Diaye|AB-123-CD/);
  });

  test('comes back after one section is edited', async () => {
    await openDraft();
    await press('Edit: Son modèle');
    await typeText('Marque', 'Peugeot');

    await press('Continue');

    expect(await screen.findByText('Peugeot')).toBeOnTheScreen();
  });

  test('gives the untouched blank form if its version has changed', async () => {
    phone.api.routes[FORM_ROUTE] = createPdfRoute(phone.specimen, '03');
    await openDraft();
    await screen.findByText('The official form has changed');

    await press(/Blank PDF/);
    await screen.findByText(/Saved on this phone/);
    await press('Print');

    expect(await readExportedPdf(phone.sharing.printPdf)).toEqual(Buffer.from(phone.specimen));
  });

  test('gives a sheet of the answers if the version has changed', async () => {
    phone.api.routes[FORM_ROUTE] = createPdfRoute(phone.specimen, '03');
    await openDraft();

    await press(/Your answers/);
    await press('Print');

    const text = readPdfText(await readExportedPdf(phone.sharing.printPdf));
    expect(text).toContain('Immatriculation AB-123-CD');
  });

  test('fills the form once a download that failed succeeds', async () => {
    const route = phone.api.routes[FORM_ROUTE];
    delete phone.api.routes[FORM_ROUTE];
    await openDraft();
    await screen.findByText('The form is not on this phone yet');
    phone.api.routes[FORM_ROUTE] = route;

    await press('Try again');

    expect(await screen.findByText('Your form is ready')).toBeOnTheScreen();
  });
});

describe('a blank form', () => {
  async function openBlankPdf() {
    await press('Blank PDF');
    await screen.findByText(/Saved on this phone/);
    await press('Open');
    return readExportedPdf(phone.openPdf);
  }

  test('opens offline, byte for byte', async () => {
    await downloadBlankForm();
    await phone.api.stop();
    await restartApp(phone, PROCEDURE_PATH);

    expect(await openBlankPdf()).toEqual(Buffer.from(phone.specimen));
  });

  test('is replaced when the server has a newer one', async () => {
    await downloadBlankForm();
    const [oldFilename] = await phone.documentFiles.listFiles('forms');
    phone.api.routes[FORM_ROUTE] = createPdfRoute(Buffer.from('%PDF newer'), '03');

    await restartApp(phone, PROCEDURE_PATH);

    await waitFor(async () =>
      expect(await phone.documentFiles.listFiles('forms')).not.toContain(oldFilename),
    );
    expect(String(await openBlankPdf())).toBe('%PDF newer');
  });

  test('is downloaded again if its file is corrupt', async () => {
    await downloadBlankForm();
    const [filename] = await phone.documentFiles.listFiles('forms');

    await phone.documentFiles.write(`forms/${filename}`, new Uint8Array(3));

    expect(await openBlankPdf()).toEqual(Buffer.from(phone.specimen));
  });

  test('is refused if its bytes fail their SHA-256', async () => {
    phone.api.routes[FORM_ROUTE] = createPdfRoute(phone.specimen, '02', { 'X-Form-Sha256': '00' });
    await launchApp(phone, PROCEDURE_PATH);

    await press('Blank PDF');

    expect(await screen.findByText('Could not download')).toBeOnTheScreen();
  });

  test('links to the official site if the server does not have it', async () => {
    phone.api.routes[FORM_ROUTE] = (_request, response) => response.sendStatus(404);
    await launchApp(phone, PROCEDURE_PATH);
    await press('Blank PDF');
    await screen.findByText('Not available in Parvis yet');

    await press('Open the official site');

    expect(phone.links.openWebPage).toHaveBeenCalledWith(expect.stringContaining('15776'));
  });

  test('is all that a form without a definition offers', async () => {
    await launchApp(phone, 'procedures/driving-licence-medical-check');

    await screen.findByRole('button', { name: 'Blank PDF' });

    expect(screen.queryByRole('button', { name: 'Fill form' })).toBeNull();
  });
});
