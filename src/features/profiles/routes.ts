import { ProfileEditorScreen } from './editor/ProfileEditorScreen';

export const profileRoutes = { ProfileEditor: ProfileEditorScreen };
