import type { Venue, VenueEdit } from '@/api/schema';

export interface EditorProps {
  venue: Venue;
  onSaved: (edit: VenueEdit) => void;
}

export interface EditorSheetProps extends EditorProps {
  onClose: () => void;
}

/** Closes the sheet before the desk reports the edit, which may open another one. */
export function finishEdit({ onClose, onSaved }: EditorSheetProps, edit: VenueEdit): void {
  onClose();
  onSaved(edit);
}
