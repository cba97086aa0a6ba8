import { useState } from 'react';
import { MAX_JOB_REF_LENGTH, getJobKey } from '@brimful/rules';
import { List, SearchField, Toolbar } from '../../../components/index.js';
import { useGetNow, useHistoryFeed, useRows } from '../../../store/index.js';
import { selectExistingJobs } from '../../../store/selectors/manage.js';
import { JobIcon, SearchIcon } from '../../../theme/icons.js';
import { OlderEntries } from '../../shared/OlderEntries.js';
import { JobCard } from './JobCard.js';
import { JobPartsDialog } from './JobPartsDialog.js';

const NO_JOBS_STATE = {
  icon: JobIcon,
  title: 'No parts on jobs yet',
  message:
    'When an engineer uses a part, it is added up here under its job reference.',
};
const NO_MATCH_STATE = {
  icon: SearchIcon,
  tone: 'neutral',
  title: 'No matching jobs',
  message: 'Check the job reference, or type only part of it.',
};
const NO_RECENT_JOBS_STATE = {
  icon: JobIcon,
  tone: 'neutral',
  title: 'No recent jobs found',
};
const OFFLINE_STATE = {
  ...NO_RECENT_JOBS_STATE,
  message: 'Older jobs need signal. Look again when you are back in range.',
};

function getEmptyState({ hasMore, isOffline }, searchText) {
  if (hasMore) {
    return isOffline ? OFFLINE_STATE : NO_RECENT_JOBS_STATE;
  }
  return searchText.trim() ? NO_MATCH_STATE : NO_JOBS_STATE;
}

export function JobList() {
  const [searchText, setSearchText] = useState('');
  const [openJobKey, setOpenJobKey] = useState(null);
  const feed = useHistoryFeed({ feed: 'jobs', search: getJobKey(searchText) });
  const jobs = useRows(selectExistingJobs, feed.rows, useGetNow());
  const openJob = jobs.find(job => job.jobKey === openJobKey);
  const isAwaitingFirstRows = feed.isLoading && jobs.length === 0;
  const hasFooter = jobs.length > 0 || !(feed.isLoading || feed.isOffline);

  function renderJob({ item: job }) {
    return <JobCard job={job} onOpen={setOpenJobKey} />;
  }

  return (
    <>
      <Toolbar>
        <SearchField
          label="Search by job reference"
          maxLength={MAX_JOB_REF_LENGTH}
          value={searchText}
          onChangeText={setSearchText}
        />
      </Toolbar>
      <List
        data={jobs}
        keyExtractor={job => job.jobKey}
        renderItem={renderJob}
        isLoading={isAwaitingFirstRows}
        empty={getEmptyState(feed, searchText)}
        footer={hasFooter && <OlderEntries feed={feed} />}
      />
      {openJob && (
        <JobPartsDialog job={openJob} onClose={() => setOpenJobKey(null)} />
      )}
    </>
  );
}
