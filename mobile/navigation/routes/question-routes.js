import { AskQuestionScreen } from '../../screens/question/ask-question-screen';
import { QuestionScreen } from '../../screens/question/question-screen';

export const QUESTION_ROUTES = [
  { name: 'AskQuestion', component: AskQuestionScreen },
  { name: 'Question', component: QuestionScreen, path: 'question/:questionId' },
];
