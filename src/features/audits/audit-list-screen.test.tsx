import type { RecordStore } from '@/lib/database/record-store';
import { renderApp } from '@dev/testing/render-app';
import { seedAudit, seedAuditWithSpace, seedFixtureLine, seedPhoto } from '@dev/testing/seed-records';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { listAudits, updateAudit } from '@/lib/database/repositories/audit-repository';

async function seedCountedAudit(store: RecordStore) {
  const { audit, space } = await seedAuditWithSpace(store);
  await seedPhoto(store, await seedFixtureLine(store, space, { quantity: 1200 }));
  return audit;
}

describe('audit list', () => {
  it('creates an audit from the empty state and opens it', async () => {
    const { pressButtons, pressRadios, store } = await renderApp();
    await screen.findByText('No audits yet');

    await pressButtons('New audit');
    fireEvent.changeText(await screen.findByLabelText('Site name'), '  Lakeview Offices ');
    await pressRadios('Retail');
    await pressButtons('Save');

    expect(await screen.findByText('No floors yet')).toBeOnTheScreen();
    expect(await listAudits(store.database.reader)).toMatchObject([{ siteName: 'Lakeview Offices', client: null, buildingType: 'retail' }]);
  });

  it('refuses a blank site name', async () => {
    const { pressButtons } = await renderApp({ seed: seedAudit });

    await pressButtons('New audit');
    fireEvent.changeText(await screen.findByLabelText('Site name'), '   ');
    await pressButtons('Save');

    expect(await screen.findByText('Enter the site’s name')).toBeOnTheScreen();
  });

  it('creates one audit for a double tap on Save', async () => {
    const { pressButtons, store } = await renderApp();
    await screen.findByText('No audits yet');
    await pressButtons('New audit');
    fireEvent.changeText(await screen.findByLabelText('Site name'), 'Lakeview Offices');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);

    await screen.findByText('No floors yet');
    expect(await listAudits(store.database.reader)).toHaveLength(1);
  });

  it('shows the counts, the status and the sync state on a card', async () => {
    await renderApp({ seed: seedCountedAudit, isOnline: false });

    const card = within(await screen.findByRole('button', { name: /^Riverside Middle School/ }));

    expect(await card.findByText('1,200 fixtures · 1 photo')).toBeOnTheScreen();
    expect(card.getByText('Draft')).toBeOnTheScreen();
    expect(await card.findByText(/^Pending/)).toBeOnTheScreen();
  });

  it.each(['100%', '"b"', '💡', 'ecole', 'riviere'])('finds a site or a client by %s', async (searchText) => {
    await renderApp({
      async seed(store) {
        await seedAudit(store, { siteName: 'École "B" 100% 💡', client: 'Ville de Rivière' });
        await seedAudit(store, { siteName: 'Dock 1000 B' });
      },
    });

    fireEvent.changeText(await screen.findByLabelText('Search site or client'), searchText);

    await waitFor(() => expect(screen.queryByText('Dock 1000 B')).not.toBeOnTheScreen());
    expect(screen.getByText('École "B" 100% 💡')).toBeOnTheScreen();
  });

  it('says that no audit matches the search', async () => {
    await renderApp({ seed: seedAudit });

    fireEvent.changeText(await screen.findByLabelText('Search site or client'), 'garage');

    expect(await screen.findByText('No audits found')).toBeOnTheScreen();
  });

  it('saves an edit without reverting a field that changed while the sheet was open', async () => {
    const { pressButtons, store, seeded: audit } = await renderApp({ seed: seedAudit });
    await pressButtons('Options for Riverside Middle School');
    await pressButtons('Edit audit');
    fireEvent.changeText(await screen.findByLabelText('Site name'), 'Riverside High');

    await act(() => updateAudit(store, { id: audit.id, client: 'District 4' }));
    await pressButtons('Save');

    expect(await screen.findByRole('button', { name: /^Riverside High/ })).toHaveTextContent(/District 4/);
  });

  it('deletes an audit after a confirmation that says what goes with it', async () => {
    const { pressButtons } = await renderApp({ seed: seedCountedAudit });
    await pressButtons('Options for Riverside Middle School');
    await pressButtons('Delete audit');
    await screen.findByText('This also deletes its 1 floor, 1 space, 1,200 fixtures and 1 photo on all your devices.');

    await pressButtons('Delete');

    expect(await screen.findByText('No audits yet')).toBeOnTheScreen();
  });

  it('keeps the audit when the confirmation is cancelled', async () => {
    const { pressButtons, store } = await renderApp({ seed: seedAudit });
    await pressButtons('Options for Riverside Middle School');
    await pressButtons('Delete audit');
    await screen.findByText('Delete Riverside Middle School?');

    await pressButtons('Cancel');

    expect(await listAudits(store.database.reader)).toHaveLength(1);
  });
});
