DROP TABLE activity_logs, saved_rates, vehicles, customers, counters, members, organizations;
DROP TYPE member_status, member_role;
