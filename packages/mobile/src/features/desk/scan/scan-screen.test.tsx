import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { CameraView, useCameraPermissions } from 'expo-camera';
import { Linking } from 'react-native';
import { arjun, pair, renderDesk } from '@/tests/desk-helpers';
import { pressButton } from '@/tests/interactions';
import { refuse } from '@/tests/mock-api';
import { ScanScreen } from './scan-screen';

jest.mock('expo-camera', () => ({ CameraView: () => null, useCameraPermissions: jest.fn() }));

const SCAN_ROUTE = 'POST /tournaments/tournament-1/pass-scans';

describe('ScanScreen', () => {
  function renderScanner(isGranted, reply) {
    useCameraPermissions.mockReturnValue([{ granted: isGranted }]);
    return renderDesk(<ScanScreen tournamentId="tournament-1" />, [], { [SCAN_ROUTE]: reply });
  }

  async function showCode(data) {
    await screen.findByLabelText('Camera view');
    await act(async () => screen.UNSAFE_getByType(CameraView).props.onBarcodeScanned({ data }));
  }

  it('requests the camera permission on opening', async () => {
    renderScanner(true);
    await screen.findByLabelText('Camera view');
    expect(useCameraPermissions).toHaveBeenCalledWith({ request: true });
  });

  it('opens Settings for a denied permission', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    renderScanner(false);
    await pressButton('Allow the camera in Settings');
    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  it('says when the camera does not start', async () => {
    renderScanner(true);
    await screen.findByLabelText('Camera view');
    act(() => screen.UNSAFE_getByType(CameraView).props.onMountError({ message: 'in use' }));
    expect(screen.getByText('The camera did not start')).toBeOnTheScreen();
  });

  it('leads to the list when the camera is denied', async () => {
    renderScanner(false);
    await pressButton('Use the check-in list');
    expect(screen).toHavePathnameWithParams('/tournaments/tournament-1/desk?tab=check-in');
  });

  it('reads a denied permission again on the return from Settings', async () => {
    const getPermission = jest.fn();
    renderScanner(false);
    useCameraPermissions.mockReturnValue([{ granted: false }, jest.fn(), getPermission]);
    await screen.findByText('The camera is not allowed');
    await act(async () => {
      focusManager.setFocused(false);
      focusManager.setFocused(true);
    });
    expect(getPermission).toHaveBeenCalledTimes(1);
  });

  it('sends a pass once while it stays in view', async () => {
    const { requests } = renderScanner(true, {
      entry: arjun,
      wasCheckedIn: false,
      relatedEntries: [pair],
    });
    await showCode('pass');
    await screen.findByText('Checked in');
    await showCode('pass');
    expect(requests.filter(({ route }) => route === SCAN_ROUTE)).toHaveLength(1);
  });

  it('shows why a pass was refused', async () => {
    renderScanner(true, refuse(409, 'This pass is for another tournament.'));
    await showCode('pass');
    expect(await screen.findByText('This pass is for another tournament.')).toBeOnTheScreen();
  });
});
