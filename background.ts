// Tasks that the system starts with the app closed. They must be defined as the bundle loads.
import './lib/services/reminders';
