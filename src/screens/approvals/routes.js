import { ApprovalsScreen } from './ApprovalsScreen';

export const approvalRoutes = { Approvals: ApprovalsScreen };
