import { resolveReportCallable } from '@domain/board/callables';

import { removeContent } from './remove-board-content';
import { collections } from '../lib/collections';
import { firestore } from '../lib/firestore';
import { implementCallable } from '../lib/implement-callable';
import { requireOperator } from '../lib/permissions';
import { readRequiredDocument } from '../lib/read-document';
import { RequestError } from '../lib/request-error';

export const resolveReport = implementCallable(resolveReportCallable, ({ reportId, status }, caller) =>
  firestore.runTransaction(async (transaction) => {
    await requireOperator(transaction, caller);
    const reportReference = collections.reports.doc(reportId);
    const report = await readRequiredDocument(transaction, reportReference);
    if (report.status === status) return null;
    if (report.status !== 'open') {
      throw new RequestError(
        'failed-precondition',
        `Report ${reportId} has status ${report.status}; expected open.`,
        { reason: 'report_already_resolved' },
      );
    }

    if (status === 'removed') await removeContent(transaction, report);
    transaction.update(reportReference, { status });
    return null;
  }),
);
