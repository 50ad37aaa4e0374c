import { QuestionScreen } from '../../screens/question/question-screen';

export const QUESTION_ROUTES = [
  { name: 'Question', component: QuestionScreen, path: 'question/:questionId' },
];
