import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { captureBody, press } from '@/tests/interactions';
import { failWithNetworkError, mockApi } from '@/tests/mock-api';
import { renderDesk, SAVED_EDIT } from '@/tests/venue-desk-helpers';

jest.mock('@/platform/pick-image', () => ({ pickImage: async () => 'file:///courts.jpg' }));
jest.mock('@/platform/read-local-file', () => ({ readLocalFile: async () => new Blob(['image']) }));

describe('the checklist', () => {
  const DRAFT = { status: 'draft', priceRules: [], missingItems: ['priceRule'] };

  it('disables Publish while an item is missing', async () => {
    renderDesk(DRAFT);
    expect(await screen.findByLabelText('Publish')).toBeDisabled();
  });

  it('links a missing item to its editor', async () => {
    renderDesk(DRAFT);
    await press('Price rule, Add at least one price rule');
    expect(await screen.findByText('No prices yet')).toBeOnTheScreen();
  });

  it('publishes a complete draft', async () => {
    renderDesk({ status: 'draft' });
    const getBody = captureBody('PUT /venues/venue-1/status', SAVED_EDIT);
    await press('Publish');
    expect(await getBody()).toEqual({ status: 'published' });
  });

  it('shows what a finished step holds', async () => {
    renderDesk(DRAFT);
    expect(await screen.findByLabelText('Courts, done, 2 courts · Wood')).toBeOnTheScreen();
  });

  it('leads from a finished editor to the next one with something missing', async () => {
    renderDesk(DRAFT);
    await press('Courts');
    await press('Next: Price rule');
    expect(await screen.findByText('No prices yet')).toBeOnTheScreen();
  });

  it('leads from the last editor back to the checklist', async () => {
    renderDesk({ status: 'draft', photoUrl: null, missingItems: ['photo'] });
    await press('Prices');
    await press('Back to the checklist');
    expect(await screen.findByText('4 of 5 steps done')).toBeOnTheScreen();
  });
});

describe('the photo', () => {
  const PHOTO_ROUTE = 'POST /venues/venue-1/photo';

  async function pickPhoto(reply: object) {
    renderDesk({ status: 'draft', photoUrl: null, missingItems: ['photo'] });
    mockApi({ [PHOTO_ROUTE]: reply });
    await press(/^Add a photo/);
  }

  it('is uploaded once it is picked', async () => {
    await pickPhoto(SAVED_EDIT.venue);
    expect(await screen.findByText('Photo saved')).toBeOnTheScreen();
  });

  it('can be sent again after a failed upload', async () => {
    await pickPhoto(failWithNetworkError);
    await screen.findByText('The photo was not uploaded.');
    mockApi({ [PHOTO_ROUTE]: SAVED_EDIT.venue });
    await press('Retry');
    expect(await screen.findByText('Photo saved')).toBeOnTheScreen();
  });
});

describe('the booking link', () => {
  it('opens the share sheet for a published venue', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    renderDesk();
    await press('Venue settings');
    await press('Share the booking link');
    expect(JSON.stringify(share.mock.lastCall)).toContain('/app/venues/venue-1');
  });

  it('is not offered for a draft', async () => {
    renderDesk({ status: 'draft' });
    await press('Venue settings');
    await screen.findByLabelText('Remove venue');
    expect(screen.queryByLabelText('Share the booking link')).toBeNull();
  });
});
